import { openAsync } from '@op-engineering/op-sqlite';
import { DATABASE_FILE, type Connect } from './types';

// AppDelegate.swift keeps this folder out of iCloud backups.
export const connect: Connect = () =>
  openAsync({ name: DATABASE_FILE, location: 'Database' });
