/** SAT's RFCs for counterparties that have none. */
export const GENERAL_PUBLIC_RFC = 'XAXX010101000';
export const FOREIGN_RFC = 'XEXX010101000';
