export const discardTemporary = (uri: string): void => URL.revokeObjectURL(uri);
