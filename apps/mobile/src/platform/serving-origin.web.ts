export const servingOrigin: string | undefined = location.origin;
