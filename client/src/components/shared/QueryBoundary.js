import ErrorState from "./ErrorState";
import Skeleton from "./Skeleton";
import TranslationProvider from "./TranslationProvider";

/** Renders `children(data)` whenever there is data, even if a refetch has failed since. */
const QueryBoundary = ({ query, skeleton, children }) => {
  if (query.data !== undefined) {
    return (
      <TranslationProvider translations={query.data.translations}>
        {children(query.data)}
      </TranslationProvider>
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton {...skeleton} />
  );
};

export default QueryBoundary;
