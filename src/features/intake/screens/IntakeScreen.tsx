import { Notice } from '@/components/Notice';
import { RowGroup, SwitchRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { LeadsOnly } from '@/navigation/LeadsOnly';
import { useSave, useTeam } from '@/sync/hooks';
import { edits } from '@domain/sync/edits';
import { IntakeLinks } from '../components/IntakeLinks';
import { RotationSettings } from '../components/RotationSettings';

export function IntakeScreen() {
  return (
    <LeadsOnly title="Inquiry form">
      <Screen title="Inquiry form" backTo="/team">
        <IntakeSettings />
      </Screen>
    </LeadsOnly>
  );
}

function IntakeSettings() {
  const { id, intakeEnabled, intakeKey } = useTeam();
  const save = useSave();
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="globe"
          title="Take inquiries from the web"
          detail="A small public page to link or embed. Each entry becomes a request."
          value={intakeEnabled}
          onChange={(isOn) => save(edits.update('team', id, { intakeEnabled: isOn }))}
        />
      </RowGroup>
      {intakeEnabled &&
        (intakeKey ? (
          <IntakeLinks intakeKey={intakeKey} />
        ) : (
          <Notice title="The link appears once this device has synced" />
        ))}
      {intakeEnabled && <RotationSettings />}
    </>
  );
}
