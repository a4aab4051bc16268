import { DataTypes, type Sequelize } from 'sequelize';
import type { TableModel } from '../../database/transaction';

/** The table is empty until the drive is claimed, and has one row afterwards. */
export interface DeviceRow {
  /** The device code. */
  id: string;
  name: string;
  claimedAt: string;
}

export function defineDeviceModel(sequelize: Sequelize): TableModel<DeviceRow> {
  return sequelize.define(
    'Device',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      name: DataTypes.TEXT,
      claimedAt: DataTypes.TEXT,
    },
    { tableName: 'devices' },
  );
}
