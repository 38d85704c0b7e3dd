export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads are the member's own, and a page cannot empty the browser's cache. */
export async function forgetFiles(): Promise<void> {}
