import express from 'express';
import supertest from 'supertest';
import { testBank } from '../../dev/bank/test-bank';
import { booksOf } from '../support/books';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { startQr } from '../support/payments';
import { createStand } from '../support/stand';

const server = serverForFile();

test('the test bank offers a code’s amount with its tip, and pays both', async () => {
  const stand = await createStand(server);
  const books = await booksOf(server, stand);
  const { reference } = await dataOf(startQr(stand, await books.due(), { tipMinor: 100 }));
  const bank = supertest(express().use(testBank(server.context, server.url)));
  const [, amount] = (await bank.get('/')).text.match(/name="amount"\s+value="(.*?)"/);
  await bank.post('/').type('form').send({ reference, amount, outcome: 'paid' }).expect(303);
  expect(await books.report()).toMatchObject({ stays: 1, qrMinor: 1210, tipMinor: 100 });
});
