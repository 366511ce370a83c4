import type {KeyValueStore} from './chunks';

/** Patient data in a browser lasts only as long as the tab. */
export const deviceStorage: KeyValueStore = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

export function askBeforeClosing(hasUnsentWork: () => boolean) {
  window.addEventListener('beforeunload', event => {
    if (hasUnsentWork()) {
      event.preventDefault();
    }
  });
}
