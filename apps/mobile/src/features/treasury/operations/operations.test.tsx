import { screen } from '@testing-library/react-native';
import { DEFAULT_TIME_ZONE, getLocalDate } from '@workforce/domain/calendar';
import {
  createBankAccount,
  createDisbursement,
  fetchBankAccount,
} from '@workforce/server/test/factories/treasury';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressOption,
  pressText,
} from '../../../../test/interactions';
import {
  ACCOUNT_NAME,
  createCompanyWithAccount,
  createUsdAccount,
  openOperationForm,
  openTreasury,
  pressAndConfirm,
  submitForm,
} from '../../../../test/treasury';
import { DatePicker } from '../../../ui/form/DatePicker';

const secondAccountFields = { bank: 'Santander', clabe: '014580001234567891', balance: '0.00' };

/** From an account with 5,000 to the one that `createTarget` adds. */
async function openTransferForm(createTarget) {
  const { company, bankAccount: source } = await createCompanyWithAccount({ balance: '5000.00' });
  const target = await createTarget(company, secondAccountFields);
  await openTreasury(company);
  await pressText(ACCOUNT_NAME);
  await pressButton('New operation');
  await pressText('Record a transfer');
  return { company, source, target };
}

describe('a transfer', () => {
  it('moves the amount to the only other account, and charges the fee to the source', async () => {
    const { company, source, target } = await openTransferForm(createBankAccount);

    await fillField('Amount', '1000');
    await fillField('Bank fee (optional)', '5.80');
    await submitForm('Record transfer');

    expect(await fetchBankAccount(company, source)).toMatchObject({ balance: '3994.20' });
    expect(await fetchBankAccount(company, target)).toMatchObject({ balance: '1000.00' });
  });

  it('credits the converted amount that it shows', async () => {
    const { company, target } = await openTransferForm(createUsdAccount);

    await fillField('Amount', '1000');
    await fillField('Exchange rate', '17.05');
    // 1000 / 17.05
    await screen.findByText('USD 58.65');
    await submitForm('Record transfer');

    expect(await fetchBankAccount(company, target)).toMatchObject({ balance: '58.65' });
  });

  it('needs a rate between currencies', async () => {
    await openTransferForm(createUsdAccount);

    await fillField('Amount', '1000');
    await pressButton('Record transfer');

    expect(await screen.findByText('Required')).toBeVisible();
  });

  it('needs two different accounts', async () => {
    await openTransferForm(createBankAccount);
    await fillField('Amount', '1000');

    await pressButton('To account');
    await pressOption(new RegExp(ACCOUNT_NAME));
    await pressButton('Record transfer');

    expect(await screen.findByText('Choose a different account.')).toBeVisible();
  });

  it('offers to add a second account', async () => {
    await openOperationForm((await createCompanyWithAccount()).company, 'Record a transfer');

    expect(await screen.findByText('A transfer needs 2 accounts.')).toBeVisible();
  });
});

describe('a fee', () => {
  async function openFeeForm(company) {
    await openOperationForm(company, 'Record a bank fee');
    await screen.findByText(ACCOUNT_NAME);
    await fillField('Amount', '348');
  }

  it('is charged to the only account', async () => {
    const { company, bankAccount } = await createCompanyWithAccount({ balance: '5000.00' });
    await openFeeForm(company);

    await submitForm('Record fee');

    expect(await fetchBankAccount(company, bankAccount)).toMatchObject({ balance: '4652.00' });
  });

  it('is rejected with both amounts when approvals need the balance', async () => {
    const { company, bankAccount } = await createCompanyWithAccount({ balance: '5000.00' });
    await createDisbursement(company, { bankAccount, amount: '4900.00', status: 'approved' });
    await openFeeForm(company);

    await pressAndConfirm('Record fee');

    expect(await screen.findByText(/would leave \$4,652\.00 .* need \$4,900\.00/)).toBeVisible();
  });

  it('asks before discarding its values, also after a cancelled confirmation', async () => {
    await openFeeForm((await createCompanyWithAccount()).company);
    await pressButton('Record fee');
    await pressDialogButton('Cancel');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  it('offers no date after today', async () => {
    await openFeeForm((await createCompanyWithAccount()).company);

    await pressButton('Date');

    expect(screen.UNSAFE_getByType(DatePicker).props.maximumDate).toBe(
      getLocalDate(new Date(), DEFAULT_TIME_ZONE),
    );
  });

  it('warns of a date before the opening date', async () => {
    await openFeeForm((await createCompanyWithAccount({ openingDate: '2099-01-01' })).company);

    expect(screen.getByText(/is from Jan 1, 2099, so it may already include this/)).toBeVisible();
  });
});
