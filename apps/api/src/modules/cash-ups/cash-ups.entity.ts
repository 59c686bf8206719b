import type { EntitySchema } from 'typeorm';

export const cashUpEntities: EntitySchema[] = [];
