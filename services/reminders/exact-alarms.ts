export const exactAlarmSettings: (() => Promise<boolean>) | null = null;
