import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React Native libraries keep their browser versions in files of their own.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** The server sends no CORS headers, so calls go through the preview's own address. */
export function proxyTo(apiUrl: string) {
  const allButThePreviewsFiles =
    '^/(?!$|\\?|@|assets/|device/|node_modules/|main\\.tsx|preview\\.css)';
  return { [allButThePreviewsFiles]: { target: apiUrl, ws: true } };
}

export default defineConfig(({ mode }) => ({
  plugins: [react()],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    // By `jsnext:main` the app would get another copy of moment than its Romanian locale does.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    host: '127.0.0.1',
    port: 5174,
    strictPort: true,
    proxy: proxyTo(process.env.API_URL ?? 'http://127.0.0.1:3000'),
  },
}));
