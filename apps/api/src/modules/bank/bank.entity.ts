import type { EntitySchema } from 'typeorm';

export const bankEntities: EntitySchema[] = [];
