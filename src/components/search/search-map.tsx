import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { MapCamera } from '@/adapters/map';
import { IconButton } from '@/components/ui/icon-button';
import { Spinner } from '@/components/ui/spinner';
import { Tag } from '@/components/ui/tag';
import { APPROXIMATE_AREA_RADIUS_METERS } from '@/constants/listing-options';
import { shadows, spacing } from '@/constants/theme';
import { useMapListings } from '@/queries/use-listing-search';
import { getBoundsAround, getWidthMeters, type Bounds } from '@/utils/geometry';
import { toSearchParameters, type SearchParameters } from '@/utils/search-filters';

import { formatListingCount } from './format-listing-count';
import { getInitialCamera, NEIGHBORHOOD_SPAN_METERS } from './map-camera';
import { MAP_CARD_HEIGHT, MapListingCard } from './map-listing-card';
import { groupMarkers } from './marker-overlap';
import { NoResults } from './no-results';
import { createPriceMarker, getNextListingId } from './price-markers';
import { SearchError } from './search-error';
import type { SearchProps } from './search-props';
import { useDeviceLocation } from './use-device-location';
import { ViewToggle, type SearchView } from './view-toggle';

/** The map is taller than it is wide, and `spanMeters` covers only its width. */
const VISIBLE_SPAN_RATIO = 1.5;

type SearchMapProps = SearchProps & { onViewChange: (view: SearchView) => void };

export function SearchMap({ onViewChange, ...searchProps }: SearchMapProps) {
  const { t } = useTranslation('search');
  const { Map } = useAdapters();
  const { width } = useWindowDimensions();
  const { criteria, campus } = searchProps;
  const { isLocating, locateDevice } = useDeviceLocation(Boolean(campus));
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const [zoomedSpanMeters, setZoomedSpanMeters] = useState<number | null>(null);
  const [locatedCamera, setLocatedCamera] = useState<MapCamera | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const parameters: SearchParameters = {
    ...toSearchParameters(criteria),
    sort: criteria.campusId ? 'distance' : 'newest',
  };
  // The two queries are the same one until the user moves the map.
  const areaQuery = useMapListings(parameters);
  const visibleQuery = useMapListings(
    bounds
      ? { ...parameters, bounds: [bounds.south, bounds.west, bounds.north, bounds.east] }
      : parameters,
  );
  const listings = visibleQuery.data?.items ?? [];
  const selectedListing = listings.find((listing) => listing.id === selectedId);
  const camera =
    locatedCamera ?? getInitialCamera(criteria.suburb ?? campus, areaQuery.data?.items ?? []);
  const markerGroups = groupMarkers(listings, (zoomedSpanMeters ?? camera.spanMeters) / width);

  function handleBoundsChange(visibleBounds: Bounds) {
    setBounds(visibleBounds);
    setZoomedSpanMeters(getWidthMeters(visibleBounds));
  }

  async function centerOnDevice() {
    const center = (await locateDevice()) ?? campus;
    if (!center) return;
    setLocatedCamera({
      center,
      spanMeters: NEIGHBORHOOD_SPAN_METERS,
      revision: (locatedCamera?.revision ?? 0) + 1,
    });
    setZoomedSpanMeters(null);
    setBounds(getBoundsAround(center, NEIGHBORHOOD_SPAN_METERS * VISIBLE_SPAN_RATIO));
  }

  if (visibleQuery.isLoadingError)
    return <SearchError error={visibleQuery.error} onRetry={visibleQuery.refetch} />;
  if (areaQuery.data?.items.length === 0)
    return <NoResults {...searchProps} onRefresh={areaQuery.refetch} />;

  return (
    <View style={styles.container}>
      <Map
        accessibilityLabel={t('map.label')}
        camera={camera}
        campus={campus && { coordinates: campus, label: campus.shortName }}
        circle={
          selectedListing && {
            center: selectedListing.approximateLocation,
            radiusMeters: APPROXIMATE_AREA_RADIUS_METERS,
          }
        }
        priceMarkers={markerGroups.map((group) => createPriceMarker(t, group, selectedId))}
        onPriceMarkerPress={(markerId) =>
          setSelectedId(getNextListingId(markerGroups, markerId, selectedId))
        }
        onPress={() => setSelectedId(null)}
        onBoundsChange={handleBoundsChange}
        bottomInset={selectedListing ? MAP_CARD_HEIGHT + spacing.lg : 0}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.topControls}>
        <Tag
          tone="white"
          label={
            visibleQuery.data
              ? formatListingCount(t, visibleQuery.data.totalCount ?? 0)
              : t('searching')
          }
          leading={visibleQuery.isFetching || isLocating ? <Spinner /> : undefined}
          style={styles.floating}
        />
        <ViewToggle value="map" onChange={onViewChange} style={styles.floating} />
      </View>
      <View style={styles.bottomControls}>
        {!selectedListing && visibleQuery.data?.nextCursor ? (
          <Tag tone="dark" label={t('map.zoomIn')} style={styles.hint} />
        ) : null}
        {visibleQuery.data?.items.length === 0 && (
          <Tag tone="dark" label={t('map.noRoomsHere')} style={styles.hint} />
        )}
        <IconButton
          icon={LocateFixed}
          label={t('map.locate')}
          variant="white"
          disabled={isLocating}
          onPress={() => void centerOnDevice()}
        />
        {selectedListing && <MapListingCard listing={selectedListing} campus={campus} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between' },
  topControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.gutter,
    pointerEvents: 'box-none',
  },
  bottomControls: {
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  floating: { boxShadow: shadows.floating },
  hint: { alignSelf: 'center', paddingVertical: spacing.xs, pointerEvents: 'none' },
});
