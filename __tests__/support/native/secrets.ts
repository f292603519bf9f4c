jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  const checked = (name: string) => {
    if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore.');
    return name;
  };
  return {
    getItemAsync: jest.fn(async (name: string) => keychain.get(checked(name)) ?? null),
    setItemAsync: jest.fn(async (name: string, value: string) => void keychain.set(checked(name), value)),
    deleteItemAsync: jest.fn(async (name: string) => void keychain.delete(checked(name))),
  };
});
