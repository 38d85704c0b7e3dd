import type { UnmetWishes } from '@sdt/core/staff';
import { Link } from 'react-router';
import { staff } from '../../data/clients';
import { usePages } from '../../data/queries';
import { Badge } from '../../ui/controls';
import { PagedTable, type Column } from '../../ui/DataTable';
import { formatCity, formatDay } from '../../ui/format';
import { Page } from '../../ui/Page';
import { Empty } from '../../ui/states';
import { newOriginalPath } from '../originals/prefill';

const mealNames = { lunch: 'Lunch', dinner: 'Dinner', drinks: 'Drinks' };

const columns: Column<UnmetWishes>[] = [
  { title: 'City', cell: ({ city }) => formatCity(city) },
  { title: 'Day', className: 'nowrap', cell: ({ date }) => formatDay(date) },
  {
    title: 'Meal',
    cell: ({ meal, womenOnly }) => (
      <span className="row">
        {mealNames[meal]} {womenOnly && <Badge tone="plum">Women only</Badge>}
      </span>
    ),
  },
  { title: 'People', className: 'number', cell: ({ people }) => people },
  {
    title: 'Action',
    className: 'number',
    cell: (wishes) => (
      <Link className="button" to={newOriginalPath(wishes)}>
        Make an Original
      </Link>
    ),
  },
];

export function WishesPage() {
  const pages = usePages(['wishes'], (query) => staff.listUnmetWishes({ query }));
  return (
    <Page
      title="Unmet wishes"
      about="People who said that they are free and have no seat yet. An Original that fits is offered to them."
    >
      <PagedTable
        label="Wishes, most wanted first"
        pages={pages}
        columns={columns}
        keyOf={({ city, date, meal, womenOnly }) => [city.id, date, meal, womenOnly].join()}
        empty={<Empty art="noPending" title="Nobody is waiting for a table" />}
      />
    </Page>
  );
}
