export const readText = async (uri: string) => (await fetch(uri)).text();
