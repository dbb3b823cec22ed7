export const DiarySection = (): null => null;
