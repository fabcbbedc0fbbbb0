use std::sync::Arc;

use anyhow::{anyhow, bail};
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
