// Expo's set-up is about to replace `fetch` with one that needs native code.
Object.assign(globalThis, { nodeFetch: fetch });
