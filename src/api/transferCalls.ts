import { MINUTE } from '@domain/time';
import type { ExportFormat } from '@domain/transfer/exports';
import type {
  ImportChoices,
  ImportPreview,
  ImportResult,
  PastImport,
  UndoResult,
} from '@domain/transfer/imports';
import type { TransferKind } from '@domain/transfer/slots';
import type { AxiosRequestConfig } from 'axios';
import type { DocumentPickerAsset } from 'expo-document-picker';
import type { ApiClient } from './ApiClient';

/** A file on its way in. */
export interface ImportJob {
  id: string;
  kind: TransferKind;
  file: DocumentPickerAsset;
}

const ROWS_PREVIEWED = 50;
const timeout = 10 * MINUTE;

export function transferCalls(api: ApiClient) {
  function upload<Answer>(
    url: string,
    { file, uri, name, mimeType }: DocumentPickerAsset,
    choices: ImportChoices,
    options: AxiosRequestConfig,
  ) {
    const form = new FormData();
    form.append('choices', JSON.stringify(choices));
    // Android's picker may give null, and its networking refuses a file of no type.
    const type = mimeType ?? 'application/octet-stream';
    // A phone has no File, and reads the bytes from their address as it sends them.
    form.append('file', file ?? ({ uri, name, type } as unknown as Blob));
    const headers = { 'content-type': 'multipart/form-data' };
    return api.post<Answer>(url, form, { ...options, headers, timeout });
  }

  return {
    preview: ({ kind, file }: ImportJob, choices: ImportChoices, signal: AbortSignal) =>
      upload<ImportPreview>('/imports/preview', file, choices, {
        params: { kind, sample: ROWS_PREVIEWED },
        signal,
      }),
    import: ({ file, ...params }: ImportJob, choices: ImportChoices) =>
      upload<ImportResult>('/imports', file, choices, { params }),
    progress: (id: string) => api.get<{ share: number | null }>(`/imports/${id}/progress`),
    pastImports: () => api.get<{ imports: PastImport[] }>('/imports'),
    undo: (id: string) => api.post<UndoResult>(`/imports/${id}/undo`, {}, { timeout }),
    export: (kind: TransferKind, format: ExportFormat, ids: string[]) =>
      api.post<ArrayBuffer>(
        '/exports',
        { kind, format, ids },
        { responseType: 'arraybuffer', timeout },
      ),
  };
}
