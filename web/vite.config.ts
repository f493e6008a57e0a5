import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/app/',
  plugins: [react()],
  resolve: {
    // With `jsnext:main`, the app and moment's Romanian locale would each get their own moment.
    mainFields: ['browser', 'module'],
  },
  // The first page's script is 800 kB before compression. A test holds what is downloaded.
  build: { chunkSizeWarningLimit: 850 },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: {
      '^/(?!app/)': {
        target: process.env.API_URL ?? 'http://127.0.0.1:3000',
        ws: true,
      },
    },
  },
});
