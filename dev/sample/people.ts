import type { Company } from "../stage";

export const SAMPLE_WAREHOUSE = {
  code: "NORTH",
  name: "Northgate Cold Store",
  email: "desk@northgate.example",
  phone: "+44 20 7946 0142",
  timeZone: "Europe/London",
  currency: "GBP",
};

export const TEST_PASSWORD = "cartons on the quay";

const company = (code: string, companyName: string, email: string): Company => ({
  code,
  companyName,
  email,
  password: TEST_PASSWORD,
});

export const HARBOUR = company("HARBOUR", "Harbour Foods", "orders@harbour.example");
export const MEADOW = company("MEADOW", "Meadow Dairy", "stock@meadow.example");
export const NEWLEAF = company("NEWLEAF", "New Leaf Trading", "hello@newleaf.example");

export const TEST_LOGINS = `Sign in with the password "${TEST_PASSWORD}" as
  ${HARBOUR.email}   months of stock, requests and invoices
  ${MEADOW.email}     a small customer
  ${NEWLEAF.email}    no stock yet`;
