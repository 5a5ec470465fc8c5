declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_API_PORT?: string;
  }
}
