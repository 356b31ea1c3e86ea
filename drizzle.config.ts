import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  // This driver also writes drizzle/migrations.js, which the app bundles.
  driver: 'expo',
  schema: './src/db/schema.ts',
  out: './drizzle',
});
