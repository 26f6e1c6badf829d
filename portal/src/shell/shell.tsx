import { i18n } from '@lingui/core';
import { AppShell, Burger, Group, Text } from '@mantine/core';
import { useDisclosure, useHash, useMediaQuery } from '@mantine/hooks';
import type { AppConfig } from '@workforce/core/organisation';
import { colours } from '@workforce/core/tokens';
import type { ReactNode } from 'react';
import { signOut } from '../api/client';
import { ConfigContext, useRead } from '../api/reads';
import { TodayPage } from '../pages/attendance/today';
import { Icon } from '../ui/icon';
import { Loaded } from '../ui/loaded';
import { HeaderButton, LanguageButton } from './header-buttons';
import mark from './mark.svg';
import { sections } from './sections';

export function Shell(): ReactNode {
  const config = useRead<AppConfig>('/config');
  const [hash] = useHash({ getInitialValueInEffect: false });
  const [menuOpen, menu] = useDisclosure();
  const menuFits = useMediaQuery('(min-width: 62em)');
  const current = sections()
    .flatMap(({ pages }) => pages)
    .find(({ path }) => hash === `#${path}`);
  const CurrentPage = current?.page ?? TodayPage;

  return (
    <AppShell
      header={{ height: 60 }}
      navbar={{ width: 236, breakpoint: 'md', collapsed: { mobile: !menuOpen } }}
      padding="md"
    >
      <AppShell.Header className="on-navy">
        <Group h="100%" px="sm" gap="xs" wrap="nowrap">
          <Burger
            hiddenFrom="md"
            size="sm"
            p={12}
            w={44}
            h={44}
            color={colours.onDark}
            opened={menuOpen}
            onClick={menu.toggle}
            aria-label={i18n._('Menu')}
            aria-expanded={menuOpen}
          />
          <img src={mark} alt="" width={32} height={32} className="mantine-visible-from-md" />
          <Text fw={700} flex={1} truncate>
            <bdi>{config.data?.org.name}</bdi>
          </Text>
          <LanguageButton />
          <HeaderButton onClick={signOut}>{i18n._('Sign out')}</HeaderButton>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar className="on-navy" px="sm" pb="sm" inert={!menuFits && !menuOpen}>
        {sections().map(({ heading, pages }) => (
          <div key={heading}>
            <Text size="xs" fw={600} c={colours.mutedOnDark} px="sm" mt="sm" mb={4}>
              {heading}
            </Text>
            {pages.map(({ path, label, icon, page }) => (
              <a
                key={path}
                href={`#${path}`}
                className="nav-link"
                aria-current={page === CurrentPage ? 'page' : undefined}
                onClick={menu.close}
              >
                <Icon name={icon} />
                {label}
              </a>
            ))}
          </div>
        ))}
      </AppShell.Navbar>
      <AppShell.Main>
        <Loaded read={config}>
          {(value) => (
            <ConfigContext value={value}>
              <CurrentPage />
            </ConfigContext>
          )}
        </Loaded>
      </AppShell.Main>
    </AppShell>
  );
}
