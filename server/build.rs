fn main() {
    // These directories are embedded by macros, which Cargo does not track.
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-changed=locales");
}
