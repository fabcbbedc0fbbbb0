use std::{io::ErrorKind, sync::Arc};

use anyhow::{anyhow, bail};
use futures_util::{StreamExt, TryStreamExt};
use object_store::{
    ObjectStore, ObjectStoreExt, aws::AmazonS3Builder, local::LocalFileSystem, prefix::PrefixStore,
};
use url::Url;
use uuid::Uuid;

/// Opens `file:///directory` or `s3://bucket/prefix`. S3 settings come from the `AWS_*` variables.
pub fn open_photo_store(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    match url.scheme() {
        "file" => {
            let directory = url
                .to_file_path()
                .map_err(|()| anyhow!("{url} is not an absolute path"))?;
            std::fs::create_dir_all(&directory)?;
            let store = LocalFileSystem::new_with_prefix(directory)?;
            Ok(Arc::new(
                store.with_fsync(true).with_automatic_cleanup(true),
            ))
        }
        "s3" => {
            let bucket = AmazonS3Builder::from_env().with_url(url.as_str()).build()?;
            Ok(Arc::new(PrefixStore::new(bucket, url.path())))
        }
        scheme => bail!("scheme must be file or s3, not {scheme}"),
    }
}

/// Account deletion removes the `<owner_id>/` prefix. The other segments ensure that a retry
/// reuses its key, and that no different upload of `photo_id` can overwrite the object.
pub fn build_storage_key(
    owner_id: Uuid,
    cleaner_id: Uuid,
    cleaning_id: Uuid,
    photo_id: Uuid,
    sha256: &str,
) -> String {
    format!("{owner_id}/{cleaner_id}/{cleaning_id}/{photo_id}-{sha256}.jpg")
}

pub fn build_thumbnail_key(storage_key: &str) -> String {
    format!("{}.thumbnail.jpg", storage_key.trim_end_matches(".jpg"))
}

pub async fn read_object(
    store: &impl ObjectStore,
    key: &str,
) -> object_store::Result<Option<Vec<u8>>> {
    match store.get(&key.into()).await {
        Ok(object) => Ok(Some(object.bytes().await?.into())),
        Err(object_store::Error::NotFound { .. }) => Ok(None),
        Err(error) => Err(error),
    }
}

/// Deletes a photo and its thumbnail. Either may be absent.
pub async fn delete_photo_objects(
    store: &impl ObjectStore,
    storage_key: &str,
) -> object_store::Result<()> {
    for key in [storage_key, &build_thumbnail_key(storage_key)] {
        match store.delete(&key.into()).await {
            Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
            Err(error) => return Err(error),
        }
    }
    Ok(())
}

pub async fn delete_owner_objects(
    store: &impl ObjectStore,
    owner_id: Uuid,
) -> object_store::Result<()> {
    let paths = store
        .list(Some(&owner_id.to_string().into()))
        .map_ok(|object| object.location);
    let mut results = store.delete_stream(paths.boxed());
    while let Some(result) = results.next().await {
        match result {
            // Another process may be deleting the same objects.
            Ok(_) | Err(object_store::Error::NotFound { .. }) => {}
            Err(error) => return Err(error),
        }
    }
    Ok(())
}

/// A process that is killed during a write to a `file` store leaves a staging file, which the store
/// neither lists nor deletes. This removes the owner's directory with any such file.
pub async fn delete_staging_files(store_url: &Url, owner_id: Uuid) -> anyhow::Result<()> {
    let ("file", Ok(directory)) = (store_url.scheme(), store_url.to_file_path()) else {
        return Ok(());
    };
    match tokio::fs::remove_dir_all(directory.join(owner_id.to_string())).await {
        Err(error) if error.kind() != ErrorKind::NotFound => Err(error.into()),
        _ => Ok(()),
    }
}
