/// <reference types="vite/client" />
export { default } from '@sqlite.org/sqlite-wasm/sqlite3.wasm?url';
