import { accountCalls } from '@/api/accountCalls';
import { useAccount } from '@/auth/useSession';
import { Button } from '@/components/Button';
import { Fetched } from '@/components/Fetched';
import { Pill } from '@/components/Pill';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { formatDayAndTime } from '@/utils/dates';
import type { SignedInDevice } from '@domain/accounts';
import { useQuery } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy.js';

export function DevicesScreen() {
  const calls = accountCalls(useAccount().api);
  const query = useQuery({ queryKey: ['devices'], queryFn: calls.listDevices });

  async function signOut(device?: SignedInDevice) {
    await (device ? calls.signOutDevice(device.id) : calls.signOutOtherDevices());
    toast.success(`Signed out ${device?.name ?? 'your other devices'}`);
    await query.refetch();
  }

  return (
    <Screen title="Signed-in devices" backTo="/settings">
      <Fetched query={query}>
        {({ devices }) => (
          <>
            <RowGroup>
              {sortBy(devices, ({ isCurrent }) => !isCurrent).map((device) => (
                <DeviceRow key={device.id} device={device} onSignOut={() => signOut(device)} />
              ))}
            </RowGroup>
            <Text variant="secondary" ink="supporting">
              A device that you sign out loses access at once, and clears your team’s records when
              it is next online. If you see one that is not yours, change your password too.
            </Text>
            {devices.length > 2 && (
              <Button
                variant="outlined"
                label="Sign out all other devices"
                onPress={() => signOut()}
              />
            )}
          </>
        )}
      </Fetched>
    </Screen>
  );
}

function DeviceRow({ device, onSignOut }: { device: SignedInDevice; onSignOut(): unknown }) {
  const { name, isPhone, isCurrent, signedInAt, lastUsedAt } = device;
  const since = `Signed in: ${formatDayAndTime(signedInAt)}`;
  return (
    <Row
      icon={isPhone ? 'phone-portrait' : 'desktop'}
      tone={isCurrent ? 'green' : 'blue'}
      title={name}
      detail={isCurrent ? since : `Last used: ${formatDayAndTime(lastUsedAt)}\n${since}`}
      trailing={
        isCurrent ? (
          <Pill tone="green" label="This device" />
        ) : (
          <Button
            variant="quiet"
            label="Sign out"
            aria-label={`Sign out ${name}`}
            onPress={onSignOut}
          />
        )
      }
    />
  );
}
