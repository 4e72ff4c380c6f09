import { readdirSync } from 'node:fs';
import { challengesOn } from '@midfoot/shared';
import { today } from '@/platform/today';
import { press } from './phone';
import { renderApp } from './render-app';
import { SAMPLE_RECORDS } from './sample-records';

// Read from the folder, so that a new route is rendered without anyone listing it.
const routes = readdirSync(`${__dirname}/../src/app`, { recursive: true })
  .filter((file) => /(?<!_layout)\.tsx$/.test(file) && !file.startsWith('+'))
  .map((file) => `/${file.replace(/\(\w+\)\/|(^|\/?)index\.tsx$|\.tsx$/g, '')}`);

const views = (route, ...names) => names.map((name) => `${route}?view=${name}`);

/** The addresses to try, where filling in a record's id is not enough. */
const ADDRESSES = {
  '/train': views('/train', 'log', 'schedule', 'plans', 'warmup'),
  '/progress': views('/progress', 'body', 'photos', 'prs', 'muscles'),
  '/compare': ['/compare?kind=video&left=b&right=a', '/compare?kind=photo&left=b&right=a'],
  '/challenge/[id]': [`/challenge/${challengesOn(today())[0].id}`],
  '/body/site/[site]': ['/body/site/waist'],
  '/lift': ['/lift?name=Squat'],
  '/warmup/[lift]': ['/warmup/squat'],
};

/** Screens that exist only in mid-task: where to start, and what to press to get there. */
const PATHS_TO = {
  '/workout/open': ['/plan/a', 'Start Legs'],
  '/exercises': ['/workout/a/edit', 'Add exercise'],
  '/warmup/countdown': ['/train?view=warmup', 'Start 5-minute warm-up'],
};

const addresses = routes.flatMap((route) => ADDRESSES[route] ?? route.replace('[id]', 'a'));

it.each(addresses)('renders %s', async (address) => {
  const [start, button] = PATHS_TO[address] ?? [address];
  const screen = await renderApp(start, {
    signedIn: !address.startsWith('/sign-'),
    records: address === '/onboarding' ? { profile: [] } : SAMPLE_RECORDS,
  });
  if (button) await press(button);

  expect(screen).toHavePathname(address.split('?')[0]);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByText(/Something went wrong|is not here/)).toBeNull();
});
