import { teamCalls } from '@/api/teamCalls';
import { useAccount } from '@/auth/useSession';
import { confirm } from '@/components/confirm';
import { Icon } from '@/components/Icon';
import { Row, RowGroup } from '@/components/Row';
import { useServices } from '@/services/AppServices';
import { copyText } from '@/services/copyText';
import { useList, useSync } from '@/sync/hooks';
import { inquiryFormPath } from '@domain/intake/inquiry';
import { openBrowserAsync } from 'expo-web-browser';
import type { ComponentProps } from 'react';

export function IntakeLinks({ intakeKey }: { intakeKey: string }) {
  const { apiUrl } = useServices();
  const { api } = useAccount();
  const sync = useSync();
  const campaigns = useList('campaign').filter(({ active }) => active);
  const linkFor = (campaignId?: string) =>
    apiUrl.replace(/\/api$/, inquiryFormPath(intakeKey, campaignId));
  const frame = `<iframe src="${linkFor()}" title="Inquiry form" width="100%" height="820" style="border:0"></iframe>`;

  async function replaceKey() {
    const agreed = await confirm({
      title: 'Replace the link?',
      message: 'Every link and embedded form that you have handed out stops working at once.',
      confirmLabel: 'Replace',
      destructive: true,
    });
    if (!agreed) return;
    await teamCalls(api).replaceIntakeKey();
    await sync.syncNow();
  }

  return (
    <>
      <RowGroup title="Links">
        <CopyRow icon="link" title="Copy the link" detail={linkFor()} copies={linkFor()} />
        <Row
          icon="open"
          tone="blue"
          title="Open the form"
          onPress={() => openBrowserAsync(linkFor())}
        />
        <CopyRow
          icon="code-slash"
          tone="purple"
          title="Copy the embed code"
          detail="Paste it into your own website"
          copies={frame}
        />
        <CopyRow
          icon="git-network"
          tone="teal"
          title="Copy the address for other sites"
          detail="They post name, phone, email, transactionType and description"
          copies={`${apiUrl}/intake/${intakeKey}`}
        />
        <Row
          icon="refresh"
          tone="red"
          title="Replace the link"
          detail="If it attracts spam"
          onPress={replaceKey}
        />
      </RowGroup>
      {campaigns.length > 0 && (
        <RowGroup title="A link for each campaign">
          {campaigns.map(({ id, name }) => (
            <CopyRow
              key={id}
              icon="megaphone"
              tone="orange"
              title={name}
              detail="Copy its link"
              copies={linkFor(id)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function CopyRow({ copies, ...row }: ComponentProps<typeof Row> & { copies: string }) {
  return (
    <Row {...row} trailing={<Icon name="copy" size={18} />} onPress={() => copyText(copies)} />
  );
}
