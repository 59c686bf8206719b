import type { EntityManager } from 'typeorm';

export const pingDatabase = (manager: EntityManager) => manager.query('SELECT');
