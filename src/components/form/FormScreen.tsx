import { useIsWide } from '@/hooks/useIsWide';
import { CONTENT_WIDTH, GAP, GUTTER } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { memo, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button';
import { Card, Divider } from '../Card';
import { Column } from '../layout';
import { Notice } from '../Notice';
import { Header, Page, PageScroll } from '../Screen';
import { Text } from '../Text';
import { FormFailure } from './FormFailure';
import { FormWarningContext } from './FormWarning';
import { useLeaveGuard } from './useLeaveGuard';
import type { FormStatus } from './useZodForm';

interface Props {
  title: string;
  backTo: string;
  saveLabel: string;
  /** It leaves the screen itself, as the last step of saving. */
  form: FormStatus;
  children: ReactNode;
}

/** For addresses that end in `/new` or `/edit`, where the bottom bar makes way for Save. */
export function FormScreen({ title, backTo, saveLabel, form, children }: Props) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const warning = use(FormWarningContext);
  useLeaveGuard(form.isDirty && !form.isSubmitting);
  if (warning?.ifUntouched && !form.isDirty) return warning.ifUntouched;

  return (
    <Page>
      <Header title={title} backTo={backTo} />
      <PageScroll>
        <Card style={styles.card}>
          <Fields isSaving={form.isSubmitting}>{children}</Fields>
        </Card>
      </PageScroll>
      <View style={[styles.foot, !isWide && { paddingBottom: bottom }]}>
        <Column style={styles.actions}>
          {warning && !form.failure && !form.isSubmitting && (
            <Notice tone="orange" icon="warning" title={warning.title} detail={warning.detail} />
          )}
          <FormFailure form={form} />
          <Button
            label={saveLabel}
            icon="checkmark"
            busy={form.isSubmitting}
            onPress={form.submit}
            style={isWide && styles.wideSave}
          />
        </Column>
      </View>
    </Page>
  );
}

/** Redrawing every field would only hold up the save. An error still reaches its own field. */
const Fields = memo(
  function Fields({ children }: { isSaving: boolean; children: ReactNode }) {
    return children;
  },
  (_before, { isSaving }) => isSaving,
);

export function FormSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap={14}>
      <Column gap={6}>
        <Text variant="overline" ink="green" level={2}>
          {title}
        </Text>
        <Divider />
      </Column>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { gap: 24 },
  foot: { borderTopWidth: 1, borderColor: theme.hairline, backgroundColor: theme.bar },
  actions: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
  },
  wideSave: { alignSelf: 'flex-end', minWidth: 200 },
}));
