import { erasureCalls } from '@/api/erasureCalls';
import { useAccount } from '@/auth/useSession';
import { saveFile } from '@/services/saveFile';
import { useMutation } from '@tanstack/react-query';
import moment from 'moment';

export function useDownloadMyData() {
  const { api } = useAccount();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: async () =>
      saveFile({
        name: `keyturn-my-data-${moment().format('YYYY-MM-DD')}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(await erasureCalls(api).readMyData(), null, 2),
      }),
  });
  return { download: () => isPending || mutateAsync(), isDownloading: isPending };
}
