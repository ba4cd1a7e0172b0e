// A large file on a weak signal takes longer than any ordinary call may.
const FILE_TIMEOUT_MS = 5 * 60_000;

export const download = async (http, request) =>
  new Uint8Array(await http({ ...request, responseType: "arraybuffer", timeout: FILE_TIMEOUT_MS }));

export function upload(http, url, { file, ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) form.append(name, value);
  form.append("file", file.formPart);
  return http.postForm(url, form, { timeout: FILE_TIMEOUT_MS });
}
