import {
  DataTypes,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelAttributes,
  type ModelStatic,
  type Sequelize,
} from "sequelize";

export type Stored<Columns extends object> = Model<Columns, Partial<Columns>> & Columns;
export type Table<Columns extends object> = ModelStatic<Stored<Columns>>;

/** Models name the columns. Constraints, defaults and indexes live in the migrations. */
export function defineTable<Columns extends object>(
  sequelize: Sequelize,
  tableName: string,
  columns: ModelAttributes<Stored<Columns>, Columns>
): Table<Columns> {
  return sequelize.define<Stored<Columns>, Columns>(tableName, columns, { tableName });
}

// Functions, because Sequelize writes into the options that it is given.
export const serialKey = (): ModelAttributeColumnOptions => ({
  type: DataTypes.BIGINT,
  primaryKey: true,
  autoIncrement: true,
});

export const textKey = (): ModelAttributeColumnOptions => ({
  type: DataTypes.TEXT,
  primaryKey: true,
});
