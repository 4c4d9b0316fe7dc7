import { getData } from '../../../api/client';
import type { CreateRateSource } from './rateSource';

/** Reads the rate that is in force today from the company's rate table. */
export const createTableRateSource: CreateRateSource = ({ api, companyId }) => ({
  async getUsdMxn() {
    const params = { path: { companyId } };
    const { quote } = await getData(
      api.GET('/companies/{companyId}/exchange-rates/current', { params }),
    );
    return quote;
  },
});
