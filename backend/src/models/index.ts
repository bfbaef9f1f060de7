import type { Sequelize } from "sequelize";
import { defineAccountModels, type AccountModels } from "./accounts";
import { defineCompanyModels, type CompanyModels } from "./companies";
import { defineRequestModels, type RequestModels } from "./requests";
import { defineStockModels, type StockModels } from "./stock";

export type * from "./accounts";
export type * from "./companies";
export type * from "./requests";
export type * from "./stock";
export type { Stored } from "./table";

export type Models = CompanyModels & AccountModels & StockModels & RequestModels;

export function defineModels(sequelize: Sequelize): Models {
  return {
    ...defineCompanyModels(sequelize),
    ...defineAccountModels(sequelize),
    ...defineStockModels(sequelize),
    ...defineRequestModels(sequelize),
  };
}
