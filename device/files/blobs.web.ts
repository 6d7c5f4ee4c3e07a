export const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
