use std::sync::Arc;

use anyhow::{anyhow, bail};
use object_store::{
    ObjectStore, aws::AmazonS3Builder, local::LocalFileSystem, prefix::PrefixStore,
};
use url::Url;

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
