import type { MigrationInterface, QueryRunner } from 'typeorm';

export class SlimCommands implements MigrationInterface {
  name = 'SlimCommands1799280007000';

  /** Changing the columns' types writes the table afresh, which an UPDATE would not: no old answer stays on disk. */
  async up(runner: QueryRunner) {
    await runner.query(`
      ALTER TABLE commands ADD "paymentId" uuid;
      ALTER TABLE commands
        ALTER target TYPE text USING replace(target, "vehicleId"::text, ':id'),
        ALTER "paymentId" TYPE uuid USING (result #>> '{payment,id}')::uuid,
        ALTER result TYPE jsonb USING jsonb_strip_nulls((result -> 'vehicle')::jsonb - '{
          id, siteId, serviceId, token, plate, make, colour, keyHook, conditionNote, customerType, visitorName,
          visitorPhone, employeeId, employeeCode, employeeName, employeeCompany, photoUrls, ticketSecret, claimedAt,
          tariffId, tariff, skip, createdBy
        }'::text[]);
      ALTER TABLE commands RENAME result TO progress;
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      UPDATE commands SET target = replace(target, ':id', "vehicleId"::text), progress = jsonb_build_object(
        'vehicle', (SELECT to_jsonb(vehicles) FROM vehicles WHERE id = "vehicleId") || progress,
        'payment', (SELECT to_jsonb(payments) FROM payments WHERE id = "paymentId"));
      ALTER TABLE commands DROP "paymentId", ALTER progress TYPE json;
      ALTER TABLE commands RENAME progress TO result;
    `);
  }
}
