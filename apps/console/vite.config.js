import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The Content-Security-Policy allows no font that is inlined as a data URL.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 800 },
  server: {
    port: Number(process.env.CONSOLE_PORT || 5173),
    proxy: { '^/(?!console)': `http://127.0.0.1:${process.env.PORT || 3000}` },
  },
});
