import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/app/',
  plugins: [react()],
  resolve: {
    // With `jsnext:main`, the app and moment's Romanian locale would each get their own moment.
    mainFields: ['browser', 'module'],
  },
  // The time zone tables are 800 kB of text, which compresses to under a tenth of that.
  build: { chunkSizeWarningLimit: 1300 },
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
