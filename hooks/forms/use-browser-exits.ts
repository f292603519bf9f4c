/** Only a browser has ways out of a form that go round the navigator. */
export function useBrowserExits(_isDirty: boolean, _onBack: () => void): void {}
