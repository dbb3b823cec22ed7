export const ProductSection = (): null => null;
