export const ModelSection = (): null => null;
