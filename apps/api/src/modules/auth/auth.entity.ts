import type { EntitySchema } from 'typeorm';

export const authEntities: EntitySchema[] = [];
