import type { Services } from '../../server/src/services';
import { renderDemoPdf } from './demo-pdf';
import { seedFile } from './seed-file';

interface DemoDirectory {
  [name: string]: Buffer | DemoDirectory;
}

function createTextFile(...lines: string[]): Buffer {
  return Buffer.from(`${lines.join('\n')}\n`);
}

const DEMO_TREE: DemoDirectory = {
  House: {
    'Boiler checklist.pdf': renderDemoPdf('Boiler checklist', [
      'Every month: read the pressure gauge.',
      'Every autumn: bleed the radiators upstairs.',
      'Every spring: book the service visit.',
    ]),
    'Meter readings.csv': createTextFile(
      'Month,Electricity (kWh),Water (m3)',
      'October,231,9',
      'November,268,8',
      'December,312,11',
    ),
  },
  Recipes: {
    'Crêpes.txt': createTextFile(
      'Whisk 3 eggs, 250 g of flour and half a litre of milk.',
      'Rest the batter for an hour. The first one always fails.',
    ),
  },
  Tax: {
    Receipts: {
      'Desk chair.pdf': renderDemoPdf('Sample receipt', ['Desk chair, grey', 'Total: 149.00']),
    },
    'What to collect.txt': createTextFile(
      'Payslips',
      'Insurance letter',
      'Receipts for the office',
    ),
  },
  'Packing list.pdf': renderDemoPdf('Packing list', [
    'Passports and train tickets',
    'Walking boots and rain jackets',
    'Chargers and the spare battery',
  ]),
};

export async function seedDocuments(
  services: Services,
  userId: string,
  directory = DEMO_TREE,
  parentId: string | null = null,
): Promise<void> {
  for (const [name, content] of Object.entries(directory)) {
    if (Buffer.isBuffer(content)) {
      await seedFile(services, userId, content, { parentId, name });
    } else {
      const { id } = await services.fileTree.createDirectory(userId, { parentId, name });
      await seedDocuments(services, userId, content, id);
    }
  }
}
