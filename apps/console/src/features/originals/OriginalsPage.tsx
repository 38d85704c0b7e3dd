import { originalLists, type Original, type OriginalList } from '@sdt/core/staff';
import { Link, useSearchParams } from 'react-router';
import { staff } from '../../data/clients';
import { usePages } from '../../data/queries';
import { PagedTable, type Column } from '../../ui/DataTable';
import { formatStart } from '../../ui/format';
import { Page } from '../../ui/Page';
import { Empty } from '../../ui/states';
import { describeOffer, OriginalBadges } from './status';

const lists: Record<OriginalList, { name: string; empty: string }> = {
  upcoming: { name: 'Upcoming', empty: 'No Original is coming up' },
  drafts: { name: 'Drafts', empty: 'There are no drafts' },
  past: { name: 'Past and cancelled', empty: 'No Original has been held yet' },
};

const columns: Column<Original>[] = [
  { title: 'Starts', className: 'nowrap', cell: ({ startLocal }) => formatStart(startLocal) },
  { title: 'Title', cell: ({ id, title }) => <Link to={`/originals/${id}`}>{title}</Link> },
  { title: 'Theme', cell: ({ theme }) => theme },
  { title: 'City', cell: ({ cityName }) => cityName },
  {
    title: 'Host',
    cell: ({ host, offer }) => <bdi>{host?.displayName ?? (offer && describeOffer(offer))}</bdi>,
  },
  { title: 'Seats', className: 'number', cell: (row) => `${row.seatsTaken}/${row.seats}` },
  { title: 'Status', cell: (original) => <OriginalBadges original={original} /> },
];

export function OriginalsPage() {
  const [search] = useSearchParams();
  const list = originalLists.find((name) => name === search.get('list')) ?? 'upcoming';
  const pages = usePages(['originals', list], (page) =>
    staff.listOriginals({ query: { ...page, list } }),
  );
  return (
    <Page
      title="Originals"
      about="Times are on each venue’s clock."
      actions={
        <Link className="button primary" to="/originals/new">
          New Original
        </Link>
      }
    >
      <nav aria-label="Lists" className="row">
        {originalLists.map((name) => (
          <Link key={name} to={`?list=${name}`} aria-current={name === list ? 'page' : undefined}>
            {lists[name].name}
          </Link>
        ))}
      </nav>
      <PagedTable
        label={lists[list].name}
        pages={pages}
        columns={columns}
        keyOf={({ id }) => id}
        empty={
          <Empty art="noUpcoming" title={lists[list].empty}>
            <Link to="/cities">See where one is needed</Link>
          </Empty>
        }
      />
    </Page>
  );
}
