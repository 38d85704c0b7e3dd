import type { CityWeek } from '@sdt/core/staff';
import { Link, useParams } from 'react-router';
import { staff } from '../../data/clients';
import { useReply } from '../../data/queries';
import { DataTable, type Column } from '../../ui/DataTable';
import { formatCity, formatDay } from '../../ui/format';
import { Page } from '../../ui/Page';
import { Loaded } from '../../ui/states';
import { newOriginalPath } from '../originals/prefill';
import { WeekChart } from './WeekChart';

const measures = [
  { key: 'posted', title: 'Tables posted' },
  { key: 'happened', title: 'Tables that happened' },
  { key: 'seatsFilled', title: 'Seats filled' },
  { key: 'noShows', title: 'No-shows' },
] as const;

const columns: Column<CityWeek>[] = [
  { title: 'Week of', className: 'nowrap', cell: ({ week }) => formatDay(week) },
  ...measures.map(({ key, title }): Column<CityWeek> => ({
    title,
    className: 'number',
    cell: (row) => row[key],
  })),
  {
    title: 'Share of seats filled',
    className: 'number',
    cell: ({ seatsFilled, seatsOffered }) =>
      seatsOffered === 0 ? '–' : `${Math.round((100 * seatsFilled) / seatsOffered)}%`,
  },
];

export function CityPage() {
  const { id = '' } = useParams();
  const query = useReply(['city', id], () => staff.getCityHealth({ params: { id } }));
  const city = query.data?.city;
  return (
    <Page
      title={city ? formatCity(city) : 'City'}
      about="By the week in which tables start. The two pale weeks, this and the next, are still filling."
      actions={
        city && (
          <Link className="button primary" to={newOriginalPath({ city })}>
            New Original here
          </Link>
        )
      }
    >
      <Loaded query={query}>
        {({ weeks }) => (
          <>
            <div className="charts">
              {measures.map(({ key, title }) => (
                <WeekChart
                  key={key}
                  title={title}
                  bars={weeks.map((row) => ({ week: row.week, value: row[key] }))}
                />
              ))}
            </div>
            <DataTable
              label="Figures by week"
              columns={columns}
              rows={weeks.toReversed()}
              keyOf={(row) => row.week}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
