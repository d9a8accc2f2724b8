export async function readBase64(uri: string): Promise<string> {
  const content = await (await fetch(uri)).blob();
  const dataUrl = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(content);
  });
  return dataUrl.split(',')[1] ?? '';
}
