/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
};
