import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressOption } from '../../../test/interactions';
import { holdRequests, loseNextResponse } from '../../../test/network';
import {
  ACCOUNT_NAME,
  createCompanyWithAccount,
  findRow,
  openOperationForm,
  pressAndConfirm,
} from '../../../test/treasury';

it('names the saved amount when a form is edited after its response was lost', async () => {
  const { company } = await createCompanyWithAccount();
  await openOperationForm(company, 'Record a bank fee');
  await screen.findByText(ACCOUNT_NAME);
  await fillField('Amount', '3480');
  loseNextResponse(/fees$/);
  await pressAndConfirm('Record fee');
  await screen.findByText(/did not respond/);

  await fillField('Amount', '348');
  await pressAndConfirm('Record fee');

  expect(await screen.findByText(/first attempt was saved, for \$3,480\.00/)).toBeOnTheScreen();
});

it('stays on the screen that the user returned to during a save', async () => {
  const { company } = await createCompanyWithAccount();
  await openOperationForm(company, 'Request a disbursement');
  await pressOption('Other');
  await screen.findByText(ACCOUNT_NAME);
  await fillField('Amount', '100');
  await fillField('Payee', 'CFE');
  const releaseRequests = holdRequests(/disbursements$/);
  await pressButton('Request approval');
  await pressButton('Back');
  await pressOption('Disbursements');

  await releaseRequests();

  expect(await findRow('CFE')).toBeOnTheScreen();
});
