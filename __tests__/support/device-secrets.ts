export const inHand = { device: null };

/** Secure storage of whichever test device was last touched. */
export const secrets = {
  get: async (name: string) => inHand.device.secrets.get(name) ?? null,
  set: async (name: string, value: string) => void inHand.device.secrets.set(name, value),
  remove: async (name: string) => void inHand.device.secrets.delete(name),
};
