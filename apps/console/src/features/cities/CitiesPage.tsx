import { CITY_OUTLOOK_DAYS as DAYS, type CityOutlook } from '@sdt/core/staff';
import { Link, useNavigate } from 'react-router';
import { api, staff } from '../../data/clients';
import { usePages } from '../../data/queries';
import { PagedTable, type Column } from '../../ui/DataTable';
import { formatCity } from '../../ui/format';
import { Page } from '../../ui/Page';
import { SearchField } from '../../ui/SearchField';
import { Empty } from '../../ui/states';

const pathOf = ({ id }: { id: string }) => `/cities/${encodeURIComponent(id)}`;

const columns: Column<CityOutlook>[] = [
  { title: 'City', cell: ({ city }) => <Link to={pathOf(city)}>{formatCity(city)}</Link> },
  { title: `Tables, last ${DAYS} days`, className: 'number', cell: (row) => row.recentTables },
  { title: `Tables, next ${DAYS} days`, className: 'number', cell: (row) => row.upcomingTables },
  { title: 'Originals among them', className: 'number', cell: (row) => row.upcomingOriginals },
];

export function CitiesPage() {
  const navigate = useNavigate();
  const pages = usePages(['outlooks'], (query) => staff.listCityOutlooks({ query }));
  return (
    <Page
      title="City health"
      about="Busiest first. A city with many tables behind it and few ahead could use an Original."
    >
      <SearchField
        label="Find any city"
        scope="cities"
        search={({ q, limit }) => api.searchCities({ query: { q, limit } })}
        describe={formatCity}
        onPick={(city) => navigate(pathOf(city))}
      />
      <PagedTable
        label="Cities"
        pages={pages}
        columns={columns}
        keyOf={({ city }) => city.id}
        empty={
          <Empty art="noTables" title="No city has tables around now">
            <Link to="/originals/new">Start one off with an Original</Link>
          </Empty>
        }
      />
    </Page>
  );
}
