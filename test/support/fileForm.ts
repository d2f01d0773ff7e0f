/** A file for an import call, with the user's choices if there are any. */
export function fileForm(content, choices = undefined) {
  const form = new FormData();
  if (choices) form.append('choices', JSON.stringify(choices));
  form.append('file', new Blob([content]), 'upload');
  return form;
}
