export async function offerFile(
  name: string,
  type: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A page keeps no files. */
export async function forgetFiles(): Promise<void> {}

export async function filePartAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
