import { screen } from '@testing-library/react-native';
import { createBanorteFile, createLines } from '@workforce/server/test/factories/statementFiles';
import { importLines } from '@workforce/server/test/factories/statements';
import { pressButton, pressDialogButton, pressText } from '../../../../../test/interactions';
import { createCompanyWithAccount, DATE, openReconciliation } from '../../../../../test/statements';

let company;
let bankAccount;

beforeEach(async () => {
  ({ company, bankAccount } = await createCompanyWithAccount());
});

async function pickStatement(content) {
  const { device } = await openReconciliation(company);
  await pressText('Import statement');
  device.pickedFile.setValue({ name: 'movimientos.csv', content: new Blob([content]) });
  await pressButton('Choose file');
}

it('previews a file, and then lists its lines as pending', async () => {
  await pickStatement(
    createBanorteFile(
      createLines([
        ['2024-09-30', '70.00'],
        [DATE, '500.00'],
        [DATE, '-80.00'],
      ]),
    ),
  );

  expect(await screen.findByText(/1 line is before Oct 1, 2024/)).toBeVisible();
  await pressButton('Import 2 lines');

  expect(await screen.findByText('Pending (2)')).toBeVisible();
});

it('shows an error by row and column, and offers no Import', async () => {
  await pickStatement('Fecha,Descripción,Depósitos,Retiros\n04/11/2024,A,mil,-');

  expect(await screen.findByText('Row 2 · Depósitos')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

it('names the account that a file belongs to', async () => {
  await pickStatement(
    createBanorteFile(createLines([[DATE, '500.00']]), { accountNumber: '0987654321' }),
  );

  expect(
    await screen.findByText('This statement is of account 0987654321, not of BBVA ··6789.'),
  ).toBeVisible();
});

it('undoes an import', async () => {
  await importLines(company, bankAccount, [[DATE, '500.00']]);
  await openReconciliation(company);

  await pressButton('Import statement');
  await pressButton('Undo');
  await pressDialogButton('Undo');
  await pressButton('Back');

  expect(await screen.findByText('No statement yet')).toBeVisible();
});
