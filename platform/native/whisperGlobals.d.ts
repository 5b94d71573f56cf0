// whisper.rn resolves to its TypeScript source, which uses these two React Native globals.
declare var global: typeof globalThis;
declare var process: {env: {NODE_ENV?: string}};
